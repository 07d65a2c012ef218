import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useActions, useWords } from '../../store/hooks';
import type { Attachment } from '../../utils/claims/attachments';
import { photoUri } from '../../utils/documents/document';
import type { Drawing } from '../../utils/letters/exhibits';
import { Notice } from '../components/Notice';
import { Spinner } from '../components/Spinner';
import { explainGap } from './describeFile';

type Props = { attachment: Attachment; label: string; aspectRatio?: number };

/** The picture or the first page, or why there is none to show. */
export function Preview({ attachment, label, aspectRatio = 1 }: Props) {
  const words = useWords();
  const { drawFirstPage } = useActions();
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  const draw = useEffectEvent(() => drawFirstPage(attachment).then(setDrawing));
  useEffect(() => {
    draw();
  }, [attachment.fileName]);

  const page = drawing?.pages[0];
  const frame = [styles.frame, { aspectRatio }];
  return (
    <>
      {!drawing && (
        <View style={frame}>
          <Spinner />
        </View>
      )}
      {page && (
        <Image alt={label} source={{ uri: photoUri(page) }} resizeMode="contain" style={frame} />
      )}
      {drawing?.gap && <Notice tone="warning" text={explainGap(words, drawing.gap)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%' },
});
