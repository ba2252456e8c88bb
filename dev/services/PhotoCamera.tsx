import {useImperativeHandle, useState, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';

import type {PhotoCameraProps} from '../../src/services/PhotoCamera';

/** Returns the JPEG data URI of a labelled box on a counter. */
function drawPackage(): string {
  const canvas = Object.assign(document.createElement('canvas'), {width: 1200, height: 900});
  const context = canvas.getContext('2d')!;

  function drawRectangle(color: string, ...bounds: [number, number, number, number]): void {
    context.fillStyle = color;
    context.fillRect(...bounds);
  }

  drawRectangle('#E7E2DA', 0, 0, 1200, 900);
  drawRectangle('#8C8377', 0, 640, 1200, 260);
  drawRectangle('#C69A62', 260, 250, 680, 500);
  drawRectangle('#D9B27C', 260, 170, 680, 80);
  drawRectangle('#A87C45', 555, 170, 90, 230);
  drawRectangle('#FFFFFF', 600, 480, 290, 210);
  drawRectangle('#374151', 625, 505, 170, 16);
  drawRectangle('#9CA3AF', 625, 535, 220, 12);
  for (let x = 625; x < 860; x += 12) {
    drawRectangle('#111827', x, 575, 3 + Math.random() * 6, 90);
  }
  return canvas.toDataURL('image/jpeg');
}

export function PhotoCamera({ref}: PhotoCameraProps): ReactElement {
  const [uri] = useState(drawPackage);
  useImperativeHandle(ref, () => ({capturePhoto: async () => uri}));
  return <Image source={{uri}} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}
