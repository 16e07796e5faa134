import { View } from 'react-native';
import { MAX_PHOTOS } from '@/planning/limits';
import type { Photo } from '@/planning/records';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';
import { Caption } from '../ui/Text';
import { PhotoImage, type Locate } from './PhotoImage';
import { CAPITALISED, type PhotoNoun } from './photoNoun';

const TILE = 'min-h-16 min-w-16 overflow-hidden rounded-field';

interface ThumbnailsProps {
  noun: PhotoNoun;
  photos: readonly Photo[];
  /** How many more are being prepared. */
  waiting: number;
  locate: Locate;
  onOpen: (index: number) => void;
  /** Left out where nothing can be added. */
  onAdd?: () => void;
}

export function Thumbnails({ noun, photos, waiting, locate, onOpen, onAdd }: ThumbnailsProps) {
  const isFull = photos.length >= MAX_PHOTOS;
  return (
    <Section
      title={`${CAPITALISED[noun]}s${photos.length > 0 ? ` · ${photos.length} of ${MAX_PHOTOS}` : ''}`}
    >
      <View className="flex-row flex-wrap gap-2">
        {photos.map(({ id, fileName }, index) => (
          <Pressable
            key={id}
            role="button"
            aria-label={`Open ${noun} ${index + 1}`}
            onPress={() => onOpen(index)}
            className={`border border-divider bg-divider active:opacity-70 ${TILE}`}
          >
            <PhotoImage
              fileName={fileName}
              locate={locate}
              label={`${CAPITALISED[noun]} ${index + 1}`}
              look="thumbnail"
            />
          </Pressable>
        ))}
        {Array.from({ length: waiting }, (_, index) => (
          <View key={index} className={`justify-center bg-accent-tint ${TILE}`}>
            <Spinner label={`Preparing a ${noun}`} />
          </View>
        ))}
        {onAdd && !isFull && waiting === 0 && (
          <Pressable
            role="button"
            aria-label={`Add ${noun}`}
            onPress={onAdd}
            className={`items-center justify-center border border-dashed border-edge p-1 active:opacity-70 ${TILE}`}
          >
            <Icon name="camera-outline" size={22} color="accent" />
            <Caption weight="semibold" color="accent">
              Add
            </Caption>
          </Pressable>
        )}
      </View>
      {onAdd && isFull && (
        <Caption>
          {MAX_PHOTOS} {noun}s is the limit. Delete one to add another.
        </Caption>
      )}
    </Section>
  );
}
