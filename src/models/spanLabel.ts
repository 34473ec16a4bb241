import { shortDateLabel } from '@/utils/format';

import type { TimeSpan } from './typedDate';

/** "12 Jun 2024", or "12 Jun 2024 – 3 Jul 2024". */
export const spanLabel = ({ from, until }: TimeSpan): string =>
  [...new Set([from, until - 1].map(shortDateLabel))].join(' – ');
