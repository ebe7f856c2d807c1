import EmptyState from '../ui/EmptyState';

import { t } from '../../utils/i18n';

export default function SyncUnavailable() {
  return <EmptyState icon="wifi" title={t('sync.unavailable')} hint={t('sync.unavailableHint')} />;
}
