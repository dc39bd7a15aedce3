import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';
import { cpSync } from 'node:fs';
import path from 'node:path';

const LIBRARY_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const APP_PROVIDER = 'app.quadtime.widget.LauncherImageProvider';
/** The library builds its image URIs from this authority. Gradle fills in the placeholder. */
const AUTHORITY = '${applicationId}.rnwidget.imageprovider';

const withProviderSource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const sourcePath = `app/src/main/java/${APP_PROVIDER.replaceAll('.', '/')}.java`;
      cpSync(
        path.join(__dirname, path.basename(sourcePath)),
        path.join(modConfig.modRequest.platformProjectRoot, sourcePath),
      );
      return modConfig;
    },
  ]);

interface ManifestProvider {
  $: Record<string, string>;
}

const withProviderManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application: AndroidConfig.Manifest.ManifestApplication & {
      provider?: ManifestProvider[];
    } = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.provider ??= [];
    const isApplied = application.provider.some(({ $ }) => $['android:name'] === APP_PROVIDER);
    if (isApplied) return modConfig;

    const authority = { 'android:authorities': AUTHORITY };
    application.provider.push(
      { $: { 'android:name': LIBRARY_PROVIDER, ...authority, 'tools:node': 'remove' } },
      { $: { 'android:name': APP_PROVIDER, ...authority, 'android:exported': 'true' } },
    );
    // Since Android 11, the provider can resolve the default launcher only with this declaration.
    modConfig.modResults.manifest.queries.push({
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
          category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
        },
      ],
    });
    return modConfig;
  });

/**
 * react-native-android-widget passes each widget to the launcher as an image, through a content
 * provider that every installed app can read. The images show friends' names and statuses, so
 * this plugin replaces that provider with a subclass that checks its caller.
 */
export const withPrivateWidgetImages: ConfigPlugin = (config) =>
  withProviderManifest(withProviderSource(config));
