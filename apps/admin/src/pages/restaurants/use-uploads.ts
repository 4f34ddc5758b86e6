import { MAX_PHOTOS } from '@aaiye/schemas/restaurant';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { uploadPhoto, UPLOADS } from '@/api/photos';

interface Upload {
  file: File;
  /** From 0 to 1. */
  sent: number;
  problem?: string;
}

/** Adds files to the form's photos, in the order chosen. One that fails stays listed, with why. */
export function useUploads(): { uploads: Upload[]; add(files: File[]): void } {
  const { getValues, setValue } = useFormContext<{ photos: string[] }>();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const note = (file: File, news: Partial<Upload>): void =>
    setUploads((all) => all.map((each) => (each.file === file ? { ...each, ...news } : each)));

  const send = async (file: File): Promise<void> => {
    if (getValues('photos').length >= MAX_PHOTOS)
      throw new Error(`Use at most ${MAX_PHOTOS} photos`);
    const path = await uploadPhoto(file, (sent) => note(file, { sent }));
    setValue('photos', [...getValues('photos'), path], { shouldDirty: true });
    setUploads((all) => all.filter((each) => each.file !== file));
  };

  const { mutate } = useMutation({
    ...UPLOADS,
    mutationFn: async (files: File[]) => {
      setUploads((all) => [
        ...all.filter(({ problem }) => !problem),
        ...files.map((file) => ({ file, sent: 0 })),
      ]);
      for (const file of files)
        await send(file).catch(({ message }: Error) => note(file, { problem: message }));
    },
  });
  return { uploads, add: mutate };
}
