import { formatCount } from '@aaiye/rules/format';
import {
  adminImportApi,
  IMPORT_TOO_LARGE,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '@aaiye/schemas/admin/import';
import { useMutation } from '@tanstack/react-query';
import clsx from 'clsx';
import { FileSpreadsheet, Upload } from 'lucide-react';
import { type ReactNode, useRef, useState } from 'react';
import { useNavigate } from 'react-router';

import { ApiError, call } from '@/api/client';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { EmptyState } from '@/components/ui/states';

import { ProgressBar } from './progress';

export function FileDrop(): ReactNode {
  const navigate = useNavigate();
  const input = useRef<HTMLInputElement>(null);
  const [isOver, setIsOver] = useState(false);
  const [percent, setPercent] = useState(0);
  const upload = useMutation({
    async mutationFn(file: File) {
      if (file.size > MAX_IMPORT_BYTES)
        throw new ApiError({ code: 'too_large', message: IMPORT_TOO_LARGE });
      setPercent(0);
      return call(
        adminImportApi.create,
        { query: { fileName: file.name }, body: file },
        {
          timeout: 0,
          onUploadProgress: ({ progress = 0 }) => setPercent(Math.floor(progress * 100)),
        },
      );
    },
  });
  const send = (file?: File): void => {
    if (file && !upload.isPending) upload.mutate(file, { onSuccess: ({ id }) => navigate(id) });
  };

  return (
    <>
      <ErrorNotice error={upload.error} />
      <div
        className={clsx(
          'rounded-card border-2 border-dashed',
          isOver ? 'border-action bg-action-wash' : 'bg-panel',
        )}
        onDragOver={(event) => {
          event.preventDefault();
          setIsOver(true);
        }}
        onDragLeave={() => setIsOver(false)}
        onDrop={(event) => {
          event.preventDefault();
          setIsOver(false);
          send(event.dataTransfer.files[0]);
        }}
      >
        <EmptyState
          icon={FileSpreadsheet}
          title="Drop a CSV or Excel file here"
          hint="One restaurant to a row, under a header. Each needs a name, and a latitude and longitude to be listed. City, address, cuisines, cost and hours are read too."
        >
          <Button
            look="primary"
            icon={Upload}
            busy={upload.isPending}
            onClick={() => input.current?.click()}
          >
            Choose a file
          </Button>
          <div className="text-ink-soft w-full max-w-sm text-[13px]">
            {upload.isPending ? (
              <ProgressBar label="Uploading" percent={percent} />
            ) : (
              `Up to ${MAX_IMPORT_MEGABYTES} MB and ${formatCount(MAX_IMPORT_ROWS)} rows`
            )}
          </div>
        </EmptyState>
        <input
          ref={input}
          type="file"
          hidden
          aria-label="File to import"
          accept=".csv,.tsv,.txt,.xlsx"
          onChange={({ target }) => {
            send(target.files?.[0]);
            // So that the same file can be chosen again once it is mended.
            target.value = '';
          }}
        />
      </div>
    </>
  );
}
