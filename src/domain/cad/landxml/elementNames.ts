import type { XmlElement } from '../xmlRecords';

export function getName({ attributes }: XmlElement): string | undefined {
  return attributes.name?.trim() || undefined;
}

/** LandXML has no layers, so each collection, such as CgPoints or Parcels, becomes one. */
export function getLayerName(element: XmlElement): string {
  const collection = element.parent ?? element;
  return getName(collection) ?? collection.name;
}
