import {Component, type PropsWithChildren, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {CONTENT_WIDTH_CLASSES} from '../../constants/theme';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError(error: Error): void;
}

/** Replaces `children` with a recovery screen when rendering throws. The store is unaffected. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <RecoveryScreen onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}

function RecoveryScreen({onRetry}: {onRetry(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerClassName={`grow justify-center p-4 ${CONTENT_WIDTH_CLASSES}`}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{label: t('recovery.reopen'), onPress: onRetry}}
      />
    </ScrollView>
  );
}
