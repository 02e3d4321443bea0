import { t } from 'i18next';
import { Component } from 'react';
import { Button } from '../controls/Button';
import { Breakdown } from './Breakdown';

/** Catches a screen that throws, and offers to draw the app again. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? (
      <Breakdown
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button
          label={t('common.crash.action')}
          onPress={() => this.setState({ crashed: false })}
        />
      </Breakdown>
    ) : (
      this.props.children
    );
  }
}
