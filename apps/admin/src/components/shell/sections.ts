import {
  BadgePercent,
  ChartColumn,
  FileSpreadsheet,
  Flag,
  LifeBuoy,
  type LucideIcon,
  MapPin,
  PartyPopper,
  ReceiptIndianRupee,
  ScrollText,
  Ticket,
  UserRoundX,
  UsersRound,
  UtensilsCrossed,
} from 'lucide-react';

export const SECTIONS: Record<string, { to: string; label: string; icon: LucideIcon }[]> = {
  Business: [
    { to: '/', label: 'Overview', icon: ChartColumn },
    { to: '/settlements', label: 'Settlements', icon: ReceiptIndianRupee },
  ],
  Content: [
    { to: '/cities', label: 'Cities', icon: MapPin },
    { to: '/restaurants', label: 'Restaurants', icon: UtensilsCrossed },
    { to: '/import', label: 'Import', icon: FileSpreadsheet },
    { to: '/offers', label: 'Offers', icon: BadgePercent },
    { to: '/festivals', label: 'Festivals', icon: PartyPopper },
    { to: '/events', label: 'Events', icon: Ticket },
  ],
  People: [
    { to: '/support', label: 'Support', icon: LifeBuoy },
    { to: '/reviews', label: 'Reviews', icon: Flag },
    { to: '/team', label: 'Staff and admins', icon: UsersRound },
    { to: '/deletions', label: 'Deletions', icon: UserRoundX },
    { to: '/audit', label: 'Audit log', icon: ScrollText },
  ],
};
