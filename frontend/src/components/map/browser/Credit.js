import { AttributionControl, ScaleControl } from '@vis.gl/react-maplibre';
import { useUnits } from '../../../stores/preferencesStore.js';
import { useTheme } from '../../../theme/index.js';

const OPENSTREETMAP =
  '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer" style="color: inherit">© OpenStreetMap contributors</a>';

/** The scale bar and the credit that the map data's licence asks for, clear of what covers the map. */
export function Credit({ inset }) {
  const { colors, font, radius, space } = useTheme();
  const miles = useUnits() === 'mi';
  const print = {
    color: colors.textSoft,
    backgroundColor: colors.card,
    fontFamily: font.regular,
    fontSize: 10,
    lineHeight: '16px',
    margin: `0 ${space.md}px ${inset.bottom + space.sm}px`,
  };

  return (
    <>
      <ScaleControl
        unit={miles ? 'imperial' : 'metric'}
        maxWidth={80}
        style={{ ...print, borderColor: colors.textSoft, backgroundColor: 'transparent' }}
      />
      <AttributionControl
        compact={false}
        customAttribution={OPENSTREETMAP}
        style={{ ...print, borderRadius: radius.sm }}
      />
    </>
  );
}
