import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { RADII } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

/** A dog and a cat asleep in a patch of sun. */
export function Illustration({ maxWidth = 400 }: { maxWidth?: number }): ReactNode {
  const { illustration } = useTheme();
  return (
    <View aria-hidden style={[styles.container, { maxWidth }]}>
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 350 280">
          <Rect width="350" height="280" fill={illustration.sky} />
          <Circle cx="175" cy="150" r="126" fill={illustration.halo} />
          <Circle cx="175" cy="150" r="92" fill={illustration.sun} />
          <Path d="M0 206Q175 166 350 206V280H0Z" fill={illustration.ground} />
          <G fill={illustration.leaves}>
            <Path d="M28 208C14 190 14 168 22 152C34 168 36 190 28 208Z" />
            <Path d="M30 208C32 192 42 180 54 176C52 192 44 204 30 208Z" />
            <Path d="M324 206C316 192 318 176 326 164C334 178 333 194 324 206Z" />
          </G>
          <Ellipse cx="175" cy="230" rx="142" ry="24" fill={illustration.patch} />
          {/* Dog */}
          <Path
            d="M262 208C290 210 304 196 302 176"
            fill="none"
            stroke="#b9783f"
            strokeWidth="13"
            strokeLinecap="round"
          />
          <Path
            d="M108 226C98 176 134 146 188 146C244 146 276 176 274 208C273 221 264 228 250 228Z"
            fill="#d2955a"
          />
          <Path d="M164 148C204 141 244 152 262 176C240 192 186 186 164 148Z" fill="#8a5530" />
          <Rect x="56" y="216" width="62" height="19" rx="9.5" fill="#fff7ea" />
          <Rect x="112" y="218" width="62" height="19" rx="9.5" fill="#fff7ea" />
          <Ellipse cx="114" cy="186" rx="43" ry="39" fill="#dfa66c" />
          <Path
            d="M110 147H118C118 170 122 184 134 196H94C106 184 110 170 110 147Z"
            fill="#fff7ea"
          />
          <Ellipse cx="114" cy="208" rx="27" ry="20" fill="#fffdf7" />
          <Path
            d="M88 153C66 152 54 184 57 204C59 218 76 220 81 205C86 190 82 170 88 153Z"
            fill="#8a5530"
          />
          <Path
            d="M140 153C162 152 174 184 171 204C169 218 152 220 147 205C142 190 146 170 140 153Z"
            fill="#8a5530"
          />
          <Path d="M105 199Q114 194 123 199Q122 208 114 209Q106 208 105 199Z" fill="#3a2a20" />
          <Path
            d="M90 183Q96 189 102 184M126 184Q132 189 138 183M114 209V213M105 215Q110 219 114 213Q118 219 123 215"
            fill="none"
            stroke="#3a2a20"
            strokeWidth="2.4"
            strokeLinecap="round"
          />
          {/* Cat */}
          <Path
            d="M204 240C198 210 222 196 248 196C278 196 294 214 291 230C290 237 284 241 276 241Z"
            fill="#8f97a3"
          />
          <Path
            d="M250 198Q254 206 251 213M264 201Q267 208 263 215M277 208Q278 214 274 219"
            fill="none"
            stroke="#6f7785"
            strokeWidth="4"
            strokeLinecap="round"
          />
          <Path
            d="M287 230C286 244 262 244 244 241"
            fill="none"
            stroke="#6f7785"
            strokeWidth="12"
            strokeLinecap="round"
          />
          <Path
            d="M189 214L188 191L206 201ZM235 214L236 191L218 201Z"
            fill="#a6adb8"
            stroke="#a6adb8"
            strokeWidth="5"
            strokeLinejoin="round"
          />
          <Path d="M192 207L191 196L200 202ZM232 207L233 196L224 202Z" fill="#f2a897" />
          <Ellipse cx="212" cy="221" rx="28" ry="22" fill="#a6adb8" />
          <Ellipse cx="212" cy="232" rx="13" ry="10" fill="#f4f5f7" />
          <Path
            d="M208.5 226H215.5L212 230.5Z"
            fill="#d97f6c"
            stroke="#d97f6c"
            strokeLinejoin="round"
          />
          <Path
            d="M195 219Q200 224 205 220M219 220Q224 224 229 219"
            fill="none"
            stroke="#2f3540"
            strokeWidth="2.2"
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', alignSelf: 'center' },
  frame: { aspectRatio: 350 / 280, overflow: 'hidden', borderRadius: RADII.card },
});
