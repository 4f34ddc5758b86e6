import { photoUrl } from '@aaiye/schemas/photo';
import { ArrowLeft, ArrowRight, Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { PICTURE_HINT, PictureButton } from '@/components/form/picture-button';
import { Button } from '@/components/ui/button';
import { Badge, ErrorNotice, Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/page';

import { useUploads } from './use-uploads';

const MOVES = [
  { step: -1, way: 'earlier', icon: ArrowLeft },
  { step: 1, way: 'later', icon: ArrowRight },
];

export function PhotosPanel(): ReactNode {
  const { setFocus } = useFormContext();
  const {
    field: { value: photos, onChange, ref },
    fieldState,
  } = useController<{ photos: string[] }, 'photos'>({ name: 'photos' });
  const { uploads, add } = useUploads();
  const [spoken, setSpoken] = useState('');

  const without = (position: number): string[] => photos.filter((_, index) => index !== position);
  const move = (photo: string, from: number, to: number): void => {
    if (!photos[to]) return;
    const others = without(from);
    onChange([...others.slice(0, to), photo, ...others.slice(to)]);
    setSpoken(`Moved to place ${to + 1} of ${photos.length}`);
  };
  const remove = (position: number): void => {
    onChange(without(position));
    setSpoken(`Removed. ${photos.length - 1} left`);
    setFocus('photos');
  };

  return (
    <Panel
      title="Photos"
      hint={`The first is the cover. ${PICTURE_HINT}`}
      actions={
        <PictureButton ref={ref} multiple aria-label="Add photos" onChoose={add}>
          Add photos
        </PictureButton>
      }
    >
      <ol className="grid grid-cols-[repeat(auto-fill,minmax(9.5rem,1fr))] gap-4 empty:hidden">
        {photos.map((photo, index) => (
          <li key={photo} className="relative flex flex-col gap-2">
            <img
              src={photoUrl('', photo, 'card')}
              alt={`Photo ${index + 1}`}
              className="rounded-field bg-well aspect-4/3 w-full object-cover"
            />
            {index === 0 && (
              <span className="absolute top-2 left-2">
                <Badge>Cover</Badge>
              </span>
            )}
            <div className="flex gap-1">
              {MOVES.map(({ step, way, icon }) => (
                <Button
                  key={way}
                  icon={icon}
                  aria-label={`Move photo ${index + 1} ${way}`}
                  aria-disabled={!photos[index + step]}
                  className="aria-disabled:opacity-40"
                  onClick={() => move(photo, index, index + step)}
                />
              ))}
              <Button
                icon={Trash2}
                aria-label={`Remove photo ${index + 1}`}
                className="ml-auto"
                onClick={() => remove(index)}
              />
            </div>
          </li>
        ))}
        {uploads.map(
          ({ file, sent, problem }, index) =>
            !problem && (
              <li
                key={index}
                className="rounded-field bg-well flex aspect-4/3 min-w-0 flex-col justify-center gap-2 p-4"
              >
                <p className="truncate text-sm">{file.name}</p>
                <progress
                  aria-label={`Uploading ${file.name}`}
                  value={sent}
                  className="accent-action w-full"
                />
              </li>
            ),
        )}
      </ol>
      {uploads.map(
        ({ file, problem }, index) =>
          problem && (
            <Notice key={index} tone="bad" title={`${file.name} wasn't added`}>
              {problem}
            </Notice>
          ),
      )}
      <ErrorNotice error={fieldState.error} />
      <p role="status" className="sr-only">
        {spoken}
      </p>
    </Panel>
  );
}
