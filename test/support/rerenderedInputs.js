import { act, fireEvent, screen } from '@testing-library/react-native';

/** Types a character into the input with `label`, and returns the labels of the re-rendered inputs. */
export const listRerenderedInputs = async (label) => {
    const typedInput = await screen.findByLabelText(label);
    const inputs = screen.root.findAll(({ type }) => type === 'TextInput');
    const previousProps = inputs.map(({ props }) => props);

    await act(async () => fireEvent.changeText(typedInput, '7'));

    return inputs
        .filter(({ props }, index) => props !== previousProps[index])
        .map(({ props }) => props['aria-label']);
};
