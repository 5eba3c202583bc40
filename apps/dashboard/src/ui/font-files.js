import regularUrl from "@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf";
import mediumUrl from "@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf";
import semiBoldUrl from "@expo-google-fonts/rubik/600SemiBold/Rubik_600SemiBold.ttf";

/** The font files that exports embed, by weight. The phone embeds the same ones. */
export const FONT_FILE_URLS = {
  400: regularUrl,
  500: mediumUrl,
  600: semiBoldUrl,
};
