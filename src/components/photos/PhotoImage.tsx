import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Gives the address of a photo file, or null when it is missing. */
export type Locate = (fileName: string) => Promise<string | null>;

interface PhotoImageProps {
  fileName: string;
  locate: Locate;
  label: string;
  look: 'thumbnail' | 'full';
}

/** Fills its parent with a stored photo, or with a placeholder where the file is gone or damaged. */
export function PhotoImage({ fileName, locate, label, look }: PhotoImageProps) {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    locate(fileName).then(setUri, () => setUri(null));
  }, [fileName, locate]);

  if (uri === undefined) return null;
  const isFull = look === 'full';
  if (uri === null) {
    return (
      <View
        role="img"
        aria-label={`${label}, file missing`}
        className="absolute inset-0 items-center justify-center gap-3"
      >
        <Icon
          name="alert-circle-outline"
          size={isFull ? 56 : 26}
          color={isFull ? 'on-hero' : 'muted'}
        />
        {isFull && (
          <Text color="on-hero" className="px-8 text-center">
            This photo’s file is missing or damaged.
          </Text>
        )}
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      accessible={isFull}
      contentFit={isFull ? 'contain' : 'cover'}
      // Zooming needs every pixel.
      allowDownscaling={!isFull}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      draggable={false}
      onError={() => setUri(null)}
      style={StyleSheet.absoluteFill}
    />
  );
}
