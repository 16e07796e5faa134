import { useEffect } from 'react';
import { useController, type FieldPath } from 'react-hook-form';
import type { PhotoNoun } from '@/components/photos/photoNoun';
import type { Form } from '@/components/ui/form/useField';
import type { Photo } from '@/planning/records';
import { useRuntime } from '@/store/hooks';
import { PhotoTray } from './PhotoTray';

interface FormPhotoTrayProps<Values extends { photos: Photo[] }> {
  form: Form<Values>;
  noun: PhotoNoun;
}

/** A form's photos. They are saved with the form, and their files are kept while it is open. */
export function FormPhotoTray<Values extends { photos: Photo[] }>({
  form: { control, getValues },
  noun,
}: FormPhotoTrayProps<Values>) {
  const { library } = useRuntime();
  const { field } = useController({ control, name: 'photos' as FieldPath<Values> });

  useEffect(
    () => library.hold(() => getValues().photos.map(({ fileName }) => fileName)),
    [library, getValues],
  );

  return (
    <PhotoTray
      noun={noun}
      photos={field.value as Photo[]}
      onChange={async (update) => field.onChange(update(getValues().photos))}
      getFormValues={getValues}
    />
  );
}
