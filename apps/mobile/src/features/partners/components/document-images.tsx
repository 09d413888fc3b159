import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import type { DocType } from '@/shared/api';
import { Text } from '@/shared/components/ui';
import { mergeClasses } from '@/shared/lib/merge-classes';
import { getContrastColor, palettes, useColors } from '@/shared/theme';

const WIDTH = 88;
const HEIGHT = 56;
/** Above this font scale, "Membership" breaks in the middle of the word. */
const MAX_CAPTION_SCALE = 1.2;
const BARCODE_PATH =
  'M62 25h2v22h-2zm4 0h1v22h-1zm2.5 0h2v22h-2zm4.5 0h1.5v22H73zm4 0h2v22h-2zm3.5 0h1v22h-1z';
const STAR_PATH = 'M19 9.5l2.7 5.7 6.3.8-4.6 4.3 1.2 6.2-5.6-3-5.6 3 1.2-6.2L10 16l6.3-.8z';
const TICKET_PATH =
  'M8 0h72a8 8 0 0 1 8 8v13a7 7 0 0 0 0 14v13a8 8 0 0 1-8 8H8a8 8 0 0 1-8-8V35a7 7 0 0 0 0-14V8a8 8 0 0 1 8-8z';

/** `colour` is the partner's; `detailColor` contrasts with it. */
type DrawingProps = { colour: string; detailColor: string };

function TextLines({ path, color }: { path: string; color: string }) {
  return <Path d={path} stroke={color} strokeWidth={3} strokeLinecap="round" opacity={0.75} />;
}

function BoardingPassDrawing({ colour }: DrawingProps) {
  // A boarding pass is paper: it stays light in the dark scheme.
  const { screen, divider, muted, ink } = palettes.light;
  return (
    <>
      <Rect x={0.5} y={0.5} width={87} height={55} rx={8} fill={screen} stroke={divider} />
      <Path d="M8 0h72a8 8 0 0 1 8 8v8H0V8a8 8 0 0 1 8-8z" fill={colour} />
      <TextLines path="M10 27h30M10 36h20M10 45h26" color={muted} />
      <Line x1={54} x2={54} y1={19} y2={53} stroke={divider} strokeDasharray="3 3" />
      <Path d={BARCODE_PATH} fill={ink} />
    </>
  );
}

function LoyaltyCardDrawing({ colour, detailColor }: DrawingProps) {
  const { gold, white } = useColors();
  return (
    <>
      <Rect width={WIDTH} height={HEIGHT} rx={8} fill={colour} />
      <Path d="M45 0h35a8 8 0 0 1 8 8v31A35 35 0 0 1 45 0z" fill={detailColor} opacity={0.15} />
      <Path d={STAR_PATH} fill={detailColor === white ? gold : detailColor} />
      <TextLines path="M10 44h40" color={detailColor} />
    </>
  );
}

function MembershipDrawing({ colour, detailColor }: DrawingProps) {
  return (
    <>
      <Rect width={WIDTH} height={HEIGHT} rx={8} fill={colour} />
      <Circle cx={20} cy={23} r={7} fill={detailColor} opacity={0.92} />
      <Path d="M8 44a12 11 0 0 1 24 0z" fill={detailColor} opacity={0.92} />
      <TextLines path="M44 23h32M44 33h22" color={detailColor} />
    </>
  );
}

function VoucherDrawing({ colour, detailColor }: DrawingProps) {
  return (
    <>
      <Path d={TICKET_PATH} fill={colour} />
      <TextLines path="M17 23h30M17 33h18" color={detailColor} />
      <Line x1={60} x2={60} y1={5} y2={52} stroke={detailColor} strokeDasharray="3 3" />
    </>
  );
}

const DRAWINGS = {
  boardingPass: BoardingPassDrawing,
  loyaltyCard: LoyaltyCardDrawing,
  membership: MembershipDrawing,
  voucher: VoucherDrawing,
};

type DocumentImagesProps = { docTypes: readonly DocType[]; colour: string; className?: string };

/** A captioned drawing of each document type, in the partner's colour. */
export function DocumentImages({ docTypes, colour, className }: DocumentImagesProps) {
  const { t } = useTranslation('common');
  return (
    <View className={mergeClasses('flex-row flex-wrap gap-2.5', className)}>
      {docTypes.map((docType) => {
        const Drawing = DRAWINGS[docType];
        return (
          <View key={docType} className="gap-1" style={{ width: WIDTH }}>
            <View aria-hidden>
              <Svg width={WIDTH} height={HEIGHT}>
                <Drawing colour={colour} detailColor={getContrastColor(colour)} />
              </Svg>
            </View>
            <Text
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={MAX_CAPTION_SCALE}
              className="-mx-1 text-center"
            >
              {t(`docTypes.${docType}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
