import { act, fireEvent, screen } from '@testing-library/react-native';

/**
 * Types two characters into the input with `label`, and returns the labels of the inputs that the
 * second one re-rendered. The first makes the form dirty, which re-renders its screen once.
 */
export const listRerenderedInputs = async (label) => {
    const typedInput = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(typedInput, '7'));
    const inputs = screen.root.findAll(({ type }) => type === 'TextInput');
    const previousProps = inputs.map(({ props }) => props);

    await act(async () => fireEvent.changeText(typedInput, '75'));

    return inputs
        .filter(({ props }, index) => props !== previousProps[index])
        .map(({ props }) => props['aria-label']);
};
