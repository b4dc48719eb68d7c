import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} from 'expo/config-plugins';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

function createColorMod(value: string): ResourceMod {
  return (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value }),
  });
}

const addColorToTheme: ResourceMod = (modConfig) => ({
  ...modConfig,
  modResults: Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  }),
});

/** Colors Android's date and time dialogs and text selection handles, which default to teal. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addColorToTheme],
  ]);

export default withAccentColor;
