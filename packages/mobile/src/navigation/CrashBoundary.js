import i18next from 'i18next';
import { Component } from 'react';

import { EmptyState } from '../components/EmptyState';
import { reportUnexpectedError } from '../services/errors';

/** Offers to reopen the screens after a rendering error, which would otherwise close the app. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportUnexpectedError(error);
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    const action = { label: i18next.t('common.tryAgain'), onPress: () => this.setState({ hasCrashed: false }) };
    return (
      <EmptyState
        icon="alert-circle-outline"
        color="warning"
        title={i18next.t('common.loadFailed')}
        message={i18next.t('errors.unexpected')}
        action={action}
      />
    );
  }
}
