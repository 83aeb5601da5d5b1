import { View } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import { getColorIndex } from "../../theme/theme";
import { RemoteImage } from "../media/RemoteImage";
import { Text } from "../text/Text";

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = ""]) => firstCharacter.toUpperCase()).join("");
}

/** Decorative: the name is shown or labelled beside it. Initials show until a photo loads. */
export function Avatar({ name, photoUrl, size = 40 }: AvatarProps) {
  const { soft, strong } = useTheme().getSubjectColors(getColorIndex(name));
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: soft }}
    >
      <Text
        bold
        tint={strong}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.55 }}
      >
        {getInitials(name)}
      </Text>
      {photoUrl ? <RemoteImage mediaUrl={photoUrl} /> : null}
    </View>
  );
}
