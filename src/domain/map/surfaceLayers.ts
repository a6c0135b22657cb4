import type { Drawing, DrawingEntity } from '../cad/drawing';

function getSurfaceName(entity: DrawingEntity): string | undefined {
  return entity.type === 'surface' ? entity.name : undefined;
}

/** LandXML has the existing and the design surface in one layer. On the map each has its own, so either can be hidden. */
export function separateSurfaceLayers(drawing: Drawing): Drawing {
  if (drawing.entities.filter(getSurfaceName).length < 2) return drawing;
  const entities = drawing.entities.map((entity) => {
    const layer = getSurfaceName(entity);
    return layer ? { ...entity, layer } : entity;
  });
  const layersByName = new Map(drawing.layers.map((layer) => [layer.name, layer]));
  const layerNames = new Set(entities.map(({ layer }) => layer));
  return {
    ...drawing,
    entities,
    layers: Array.from(layerNames, (name) => layersByName.get(name) ?? { name }),
  };
}
