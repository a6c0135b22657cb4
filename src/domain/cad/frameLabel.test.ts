import { expect, it } from 'vitest';
import { parseFrameLabel } from './frameLabel';

it.each([
  ['JGD2011 平面直角9系', 9, 'jgd'],
  ['平面直角座標系（第 Ⅻ 系）', 12, undefined],
  ['世界測地系（測地成果2011）　第８系', 8, 'jgd'],
  ['座標系：6系', 6, undefined],
  ['JGD2011 / Japan Plane Rectangular CS VIII', 8, 'jgd'],
  ['JGD_2011_Japan_Zone_10', 10, 'jgd'],
  ['JGD2011-08', 8, 'jgd'],
  ['Tokyo / Japan Plane Rectangular CS IX', 9, 'tokyo'],
  ['排水 2系統', undefined, undefined],
])('reads the frame of "%s"', (label, declaredZone, declaredDatum) => {
  expect(parseFrameLabel(label)).toEqual({ declaredZone, declaredDatum });
});
