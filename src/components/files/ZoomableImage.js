// An image that scrolls in both directions. At `zoom` 1 it is as wide as its container.
import { useEffect, useState } from 'react';
import { Image, ScrollView } from 'react-native';

const ZoomableImage = ({ uri, label, zoom }) => {
    const [containerWidth, setContainerWidth] = useState(0);
    const [aspectRatio, setAspectRatio] = useState(1);
    useEffect(() => {
        Image.getSize(uri, (width, height) => setAspectRatio(width / height));
    }, [uri]);

    const width = containerWidth * zoom;
    return (
        <ScrollView onLayout={({ nativeEvent }) => setContainerWidth(nativeEvent.layout.width)}>
            <ScrollView horizontal nestedScrollEnabled>
                <Image
                    accessible
                    aria-label={label}
                    source={{ uri }}
                    resizeMethod="scale"
                    style={{ width, height: width / aspectRatio }}
                />
            </ScrollView>
        </ScrollView>
    );
};

export default ZoomableImage;
