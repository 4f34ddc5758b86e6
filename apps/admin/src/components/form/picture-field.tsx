import { photoUrl } from '@aaiye/schemas/photo';
import { useMutation } from '@tanstack/react-query';
import { Trash2 } from 'lucide-react';
import { type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { uploadPhoto, UPLOADS } from '@/api/photos';
import { Button } from '@/components/ui/button';

import { Field, type FieldProps } from './field';
import { PICTURE_HINT, PictureButton } from './picture-button';

/** One picture. The form holds its path, or null. */
export function PictureField({ name, hint = PICTURE_HINT, ...look }: FieldProps): ReactNode {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ name });
  const upload = useMutation({ ...UPLOADS, mutationFn: (file: File) => uploadPhoto(file) });
  const action = value ? 'Replace' : 'Choose a picture';
  return (
    <Field {...look} hint={hint} error={(upload.error ?? fieldState.error)?.message}>
      {(control) => (
        <div className="flex flex-wrap items-center gap-3">
          {value && (
            <img
              src={photoUrl('', value, 'card')}
              alt="As uploaded"
              className="rounded-field bg-well aspect-video w-56 object-cover"
            />
          )}
          <PictureButton
            {...control}
            ref={ref}
            onChoose={([file]) =>
              file && upload.mutate(file, { onSuccess: (path) => onChange(path) })
            }
          >
            {upload.isPending ? 'Uploading…' : action}
          </PictureButton>
          {value && (
            <Button icon={Trash2} onClick={() => onChange(null)}>
              Remove
            </Button>
          )}
        </div>
      )}
    </Field>
  );
}
