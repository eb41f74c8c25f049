import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { IconButton } from '@/shared/ui';
import { clearArea, type Viewport } from '../model/camera';
import { ScaleBar } from './ScaleBar';
import { TileCredit } from './TileCredit';

type Props = {
  viewport: Viewport;
  scale: number;
  still: boolean;
  /** Whether the tiles' owner is to be named. */
  credited: boolean;
  onLocate?: () => void;
  onZoom?: (factor: number) => void;
};

/** The uncovered height that any control needs. */
const LEAST_HEIGHT = 68;

const RAISED = { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.16)' };

export function MapControls({ viewport, scale, still, credited, onLocate, onZoom }: Props) {
  const { t } = useTranslation();
  const { height } = clearArea(viewport);
  if (height < LEAST_HEIGHT) return null;

  return (
    <View pointerEvents="box-none" className="absolute flex-row items-end justify-between p-3" style={viewport.inset}>
      <View pointerEvents="box-none" className="items-start gap-1">
        <ScaleBar scale={scale} />
        {credited && <TileCredit />}
      </View>
      {!still && (
        <View pointerEvents="box-none" className="gap-2">
          {onZoom && (
            <View className="rounded-full border border-border bg-surface" style={RAISED}>
              <IconButton size={22} icon="add" label={t('map.zoomIn')} onPress={() => onZoom(2)} />
              <View className="mx-2.5 h-px bg-border" />
              <IconButton size={22} icon="remove" label={t('map.zoomOut')} onPress={() => onZoom(0.5)} />
            </View>
          )}
          {onLocate && (
            <View className="rounded-full border border-border bg-surface" style={RAISED}>
              <IconButton size={22} icon="locate" label={t('map.locate')} onPress={onLocate} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}
