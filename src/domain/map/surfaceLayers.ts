import type { Drawing, DrawingEntity } from '../cad/drawing';

function getSurfaceName(entity: DrawingEntity): string | undefined {
  return entity.type === 'surface' ? entity.name : undefined;
}

function hasSeveralSurfaces({ entities }: Drawing): boolean {
  return entities.filter(getSurfaceName).length > 1;
}

/**
 * Returns the function that names the row of an entity in a list of layers. LandXML has the existing and the design
 * surface in one layer, so each named surface gets its own row.
 */
export function createListedLayerGetter(drawing: Drawing): (entity: DrawingEntity) => string {
  const isSeparated = hasSeveralSurfaces(drawing);
  return (entity) => (isSeparated && getSurfaceName(entity)) || entity.layer;
}

/** Moves each entity to its listed layer. */
export function separateSurfaceLayers(drawing: Drawing): Drawing {
  if (!hasSeveralSurfaces(drawing)) return drawing;
  const getListedLayer = createListedLayerGetter(drawing);
  const entities = drawing.entities.map((entity) =>
    entity.type === 'surface' ? { ...entity, layer: getListedLayer(entity) } : entity,
  );
  const layersByName = new Map(drawing.layers.map((layer) => [layer.name, layer]));
  const layerNames = new Set(entities.map(({ layer }) => layer));
  return {
    ...drawing,
    entities,
    layers: Array.from(layerNames, (name) => layersByName.get(name) ?? { name }),
  };
}
