import { MAX_PHOTO_MB } from '@aaiye/schemas/admin/photo';
import { ImagePlus } from 'lucide-react';
import { type ComponentProps, type ReactNode } from 'react';

export const PICTURE_HINT = `JPEG, PNG or WebP, up to ${MAX_PHOTO_MB} MB.`;

/** A real file input that looks like a button. Files can also be dropped on it. */
export function PictureButton({
  onChoose,
  children,
  ...input
}: ComponentProps<'input'> & { onChoose: (files: File[]) => void }): ReactNode {
  return (
    <span className="bg-action-wash text-action outline-action has-disabled:bg-well has-disabled:text-ink-soft relative inline-flex min-h-11 items-center gap-2 rounded-full px-5 font-semibold whitespace-nowrap outline-offset-2 hover:brightness-95 has-focus-visible:outline-2">
      <ImagePlus size={18} />
      {children}
      <input
        {...input}
        type="file"
        accept="image/jpeg,image/png,image/webp,image/avif"
        className="absolute inset-0 size-full cursor-pointer opacity-0 file:cursor-pointer"
        onChange={({ target }) => {
          onChoose([...(target.files ?? [])]);
          // Otherwise the same file couldn't be chosen again.
          target.value = '';
        }}
      />
    </span>
  );
}
