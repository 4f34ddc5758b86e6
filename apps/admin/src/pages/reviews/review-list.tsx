import { MAX_STARS, type ReportReason, STARS } from '@aaiye/rules/review';
import { type AdminReview, adminReviewApi } from '@aaiye/schemas/admin/review';
import { Flag, Star } from 'lucide-react';
import { type ReactNode } from 'react';
import { Link } from 'react-router';

import { useRows } from '@/api/queries';
import { type Column, DataTable } from '@/components/table/data-table';
import { Toolbar } from '@/components/table/toolbar';
import { useList } from '@/components/table/use-list';
import { ViewSwitch } from '@/components/table/view-switch';
import { Badge } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { formatMoment } from '@/lib/dates';

import { Decisions } from './decisions';
import { RestaurantReply } from './restaurant-reply';

const REASONS: Record<ReportReason, string> = {
  spam: 'Spam or advertising',
  abusive: 'Abusive or hateful',
  fake: 'Fake or paid for',
  private: 'Shares private details',
  irrelevant: 'Not about this restaurant',
};

const EMPTY_HINTS = {
  reported: 'When a diner reports one, it waits here for your decision.',
  hidden: 'Those that you hide can be brought back from here.',
  answered: "A restaurant's reply can be read and removed here.",
};

function Review({ review }: { review: AdminReview }): ReactNode {
  return (
    <div className="flex max-w-2xl flex-col gap-2 py-1 wrap-anywhere">
      <div className="flex flex-wrap items-center gap-x-2">
        <span
          role="img"
          aria-label={`${review.stars} of ${MAX_STARS} stars`}
          className="text-gold flex"
        >
          {STARS.map((star) => (
            <Star key={star} size={15} fill={star <= review.stars ? 'currentColor' : 'none'} />
          ))}
        </span>
        <Link to={`/support/people/${review.userId}`} className="link">
          {review.authorName}
        </Link>
        on
        <Link to={`/restaurants/${review.restaurantId}`} className="link">
          {review.restaurantName}
        </Link>
        <span className="text-ink-soft text-sm">{formatMoment(review.createdAt)}</span>
      </div>
      <p className="whitespace-pre-line">{review.text}</p>
      <RestaurantReply review={review} />
      <div className="flex flex-wrap gap-1 empty:hidden">
        {review.reports.map(({ reason, count }) => (
          <Badge key={reason} tone="caution">
            {REASONS[reason]}
            {count > 1 && ` × ${count}`}
          </Badge>
        ))}
      </div>
    </div>
  );
}

const COLUMNS: Column<AdminReview>[] = [
  { heading: 'Review', cell: (review) => <Review review={review} /> },
  { heading: 'Decision', numeric: true, cell: (review) => <Decisions review={review} /> },
];

export default function ReviewList(): ReactNode {
  const list = useList(adminReviewApi.list.query);
  const { status = 'reported', q } = list.query;
  const rows = useRows(adminReviewApi.list, { query: { status, q } });
  return (
    <Page
      title="Reviews"
      hint="Hiding takes a review off the restaurant's page and out of its rating. Dismissing closes the reports and leaves it up."
    >
      <Toolbar list={list} label="Search by restaurant">
        <ViewSwitch
          label="Which reviews"
          views={{ reported: 'Reported', hidden: 'Hidden', answered: 'Answered' }}
          current={status}
          onChoose={(view) => list.set({ status: view })}
        />
      </Toolbar>
      <DataTable
        label="Reviews"
        columns={COLUMNS}
        rows={rows}
        empty={
          <EmptyState
            icon={Flag}
            title={`No ${status} reviews`}
            hint={q ? 'Try another name.' : EMPTY_HINTS[status]}
          />
        }
      />
    </Page>
  );
}
