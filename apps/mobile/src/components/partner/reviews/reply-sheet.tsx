import { type ReplyFields, replyFields, type Review } from '@aaiye/schemas/review';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveReply } from '@/api/reviews';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { sizes } from '@/theme';

interface Props {
  review: Review;
  draft: string | undefined;
  /** Given what was typed and not posted, if anything. */
  onClose: (draft?: string) => void;
}

export function ReplySheet({ review, draft, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const save = useSaveReply(review);
  const posted = review.reply?.text ?? '';
  const { control, handleSubmit, getValues } = useForm<ReplyFields>({
    resolver: zodResolver(replyFields),
    defaultValues: { text: draft ?? posted },
  });
  const putAside = (): void => {
    const typed = getValues('text').trim();
    onClose(typed && typed !== posted ? typed : undefined);
  };

  return (
    <Sheet isOpen title={t('reply.writeTo', { name: review.authorName })} onClose={putAside}>
      <Text color="inkSoft" numberOfLines={4}>
        {review.text}
      </Text>
      <FormTextField
        control={control}
        name="text"
        label={t('reply.field')}
        placeholder={t('reply.placeholder')}
        hint={t('reply.hint')}
        multiline
        style={{ minHeight: 2 * sizes.thumb }}
      />
      <Column gap="sm">
        <ErrorNotice error={save.error} />
        <Button
          needsNetwork
          label={t(review.reply ? 'reply.save' : 'reply.post')}
          busy={save.isPending}
          onPress={handleSubmit((fields) => save.mutate(fields, { onSuccess: () => onClose() }))}
        />
      </Column>
    </Sheet>
  );
}
