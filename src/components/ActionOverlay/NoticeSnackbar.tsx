import { useEffect, type ReactNode } from 'react';

import { clearNotice, useNotice } from '@/stores/noticeStore';

import { Snackbar } from './Snackbar';

const SHOWN_MS = 5000;
const WITH_DETAIL_MS = 9000;

export function NoticeSnackbar(): ReactNode {
  const notice = useNotice((state) => state.notice);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(clearNotice, notice.detail ? WITH_DETAIL_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return notice && <Snackbar notice={notice} />;
}
