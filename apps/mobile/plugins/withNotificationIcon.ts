import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const DRAWABLE_NAME = 'notification_icon';

// Notifee looks the drawable up by name at run time, so resource shrinking sees no reference.
const KEEP_RULE = `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/${DRAWABLE_NAME}" />\n`;

/** Installs `image`, a 96×96 white-on-transparent PNG, as the drawable `notification_icon`. */
const withNotificationIcon: ConfigPlugin<{ image: string }> = (config, { image }) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      await cp(
        path.join(projectRoot, image),
        path.join(resourceDirectory, 'drawable-xxxhdpi', `${DRAWABLE_NAME}.png`),
      );
      await mkdir(path.join(resourceDirectory, 'raw'), { recursive: true });
      await writeFile(path.join(resourceDirectory, 'raw', `keep_${DRAWABLE_NAME}.xml`), KEEP_RULE);
      return androidConfig;
    },
  ]);

export default withNotificationIcon;
