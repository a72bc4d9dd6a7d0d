import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

function buildMethods(privacyUrl: string): string {
  return `  private fun redirectHealthPrivacyIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${privacyUrl}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthPrivacyIntent(intent)
    super.onNewIntent(intent)
  }`;
}

/**
 * Converts Health Connect's privacy-policy intents to a deep link. react-native-health-connect only aims them
 * at the main activity, and React Native passes JavaScript no intent that lacks a URL.
 */
const withHealthPrivacyLink: ConfigPlugin<{ privacyUrl: string }> = (config, { privacyUrl }) =>
  withMainActivity(config, (modConfig) => {
    const insertions = [
      {
        tag: 'health-privacy-methods',
        newSrc: buildMethods(privacyUrl),
        anchor: /^class MainActivity/,
        offset: 1,
      },
      {
        tag: 'health-privacy-launch',
        newSrc: '    redirectHealthPrivacyIntent(intent)',
        anchor: /super\.onCreate\(/,
        offset: 0,
      },
    ];
    for (const insertion of insertions) {
      const src = modConfig.modResults.contents;
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });

export default withHealthPrivacyLink;
