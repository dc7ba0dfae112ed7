import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { describeError } from '../i18n/describeError';
import { sizes, useTheme } from '../theme';
import { Notice } from './Notice';

/** A query's spinner or its failure, with Retry when that could help. Nothing once it has data. */
export function Awaiting({ query: { data, error, isFetching, refetch } }) {
  const { t } = useTranslation();
  const { accent } = useTheme();
  if (error && !isFetching) {
    const final = [403, 404, 410].includes(error.status);
    return (
      <Notice tone="bad" action={!final && { label: t('common.retry'), onPress: refetch }}>
        {describeError(error)}
      </Notice>
    );
  }
  if (data) return null;
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={accent}
      style={{ margin: sizes.gutter }}
    />
  );
}
