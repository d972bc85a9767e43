import {Component} from 'react';
import {Translation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {space} from '../assets/theme';
import {reportError} from '../native/crashReports';
import EmptyState from './EmptyState';

/** Reports an error in rendering, and offers a fresh start in place of a blank screen. Only a class can do this. */
class CrashGuard extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  componentDidCatch(error) {
    reportError(error);
  }

  render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <View style={styles.page}>
        <Translation>
          {(t) => (
            <EmptyState
              icon="alert-circle-outline"
              tone="danger"
              title={t('common.crash.title')}
              text={t('common.crash.text')}
              action={{
                label: t('common.retry'),
                onPress: () => this.setState({crashed: false}),
              }}
            />
          )}
        </Translation>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {flex: 1, padding: space.l},
});

export default CrashGuard;
