import { REPORT_REASONS, type ReportReason } from '@aaiye/rules/review';
import { type Review } from '@aaiye/schemas/review';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportReview } from '@/api/reviews';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsSignedIn } from '@/store/session';

function ReportForm({ review, onDone }: { review: Review; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const report = useReportReview(review);
  const [reason, setReason] = useState<ReportReason>();

  if (report.isSuccess) {
    return (
      <>
        <Notice
          tone="good"
          icon="checkmark-circle"
          title={t('review.report.sent')}
          message={t('review.report.sentHint')}
        />
        <Button look="quiet" label={t('review.report.done')} onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <Text color="inkSoft">{t('review.report.question', { name: review.authorName })}</Text>
      <Row gap="sm" wrap role="radiogroup" aria-label={t('review.report.title')}>
        {REPORT_REASONS.map((each) => (
          <Chip
            key={each}
            label={t(`review.report.reasons.${each}`)}
            selected={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </Row>
      <Column gap="sm">
        <ErrorNotice error={report.error} />
        <Button
          needsNetwork
          label={t('review.report.send')}
          disabled={!reason}
          busy={report.isPending}
          onPress={() => reason && report.mutate(reason)}
        />
      </Column>
    </>
  );
}

/** The flag and its sheet. For a guest, the sheet waits until they are back from signing in. */
export function ReportReview({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  // A list hands this same row another review as it scrolls or refreshes.
  const [flaggedId, setFlaggedId] = useState<string>();
  const close = (): void => setFlaggedId(undefined);

  // A guest who came back without signing in has changed their mind.
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    if (isFocused && !isSignedIn) close();
  }

  return (
    <>
      <IconButton
        icon="flag-outline"
        label={t('review.report.action', { name: review.authorName })}
        onPress={() => {
          setFlaggedId(review.id);
          if (!isSignedIn) router.push('/sign-in');
        }}
      />
      <Sheet
        isOpen={flaggedId === review.id && isSignedIn && isFocused}
        title={t('review.report.title')}
        onClose={close}
      >
        <ReportForm review={review} onDone={close} />
      </Sheet>
    </>
  );
}
