import { SparkRenderer, type SplatFileType, SplatMesh } from '@sparkjsdev/spark';
import { Group, MathUtils, PerspectiveCamera, Scene, Vector3, WebGLRenderer } from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';
import { getSplatFormat } from '@/domain/models/splatFile';
import { computeFraming, UP_AXES, type Vector } from '@/domain/models/splatFraming';
import type { SplatCommand } from '@/types/filePageProtocol';
import type { ReceivedFile } from '../receiveFile';

/** Tangent of half the horizontal field of view. Beyond MAX_FITTED_ASPECT the vertical one is fixed instead. */
const HALF_VIEW_TANGENT = 0.4;
const MAX_FITTED_ASPECT = 1.3;
const HOME_DIRECTION = new Vector3(0.5, 0.75, 1).normalize();
const ZOOM_FACTOR = 1.5;
/** Splats are soft, so more pixels cost fill rate and add no detail. */
const MAX_PIXEL_RATIO = 1.5;
const MAX_SAMPLE_COUNT = 20_000;

/** At equal intervals in the file, in one pass. */
function sampleVisiblePositions(mesh: SplatMesh): Vector[] {
  let positions: Vector[] = [];
  let stride = 1;
  let visibleCount = 0;
  mesh.forEachSplat((_index, center, _scales, _quaternion, opacity) => {
    if (opacity === 0) return;
    if (visibleCount % stride === 0) positions.push(center.toArray());
    visibleCount += 1;
    if (positions.length <= MAX_SAMPLE_COUNT) return;
    positions = positions.filter((_, index) => index % 2 === 0);
    stride *= 2;
  });
  return positions;
}

/** Draws one model, and only when the view or the sort order changes, so an idle viewer uses no battery. */
export class SplatViewer {
  private readonly renderer = new WebGLRenderer({ alpha: true });
  readonly canvas = this.renderer.domElement;
  private readonly scene = new Scene();
  /** Turns the centred model upright. */
  private readonly pivot = new Group();
  private readonly camera = new PerspectiveCamera();
  private readonly controls = new OrbitControls(this.camera, this.canvas);
  private radius = 1;
  private upAxisIndex = 0;
  private frameId?: number;

  constructor() {
    const requestFrame = (): void => this.requestFrame();
    this.scene.add(this.pivot, new SparkRenderer({ renderer: this.renderer, onDirty: requestFrame }));
    this.renderer.setPixelRatio(Math.min(devicePixelRatio, MAX_PIXEL_RATIO));
    this.controls.addEventListener('change', requestFrame);
    new ResizeObserver(() => this.resizeCanvas()).observe(document.body);
  }

  /** Rejects for a file that cannot be decoded or has no visible splat. */
  async loadModel({ fileName, bytes }: ReceivedFile): Promise<void> {
    const fileType = getSplatFormat(fileName) as SplatFileType;
    // The default encoding has 16-bit positions, whose step is 6 cm at 100 m from the origin.
    const mesh = await new SplatMesh({ fileBytes: bytes, fileType, extSplats: true }).initialized;
    const { center, radius, upAxisIndex } = computeFraming(
      sampleVisiblePositions(mesh),
      getSplatFormat(fileName),
    );
    mesh.position.fromArray(center).negate();
    this.pivot.add(mesh);
    this.radius = radius;
    this.camera.near = radius / 1000;
    this.camera.far = radius * 100;
    this.controls.minDistance = radius / 100;
    this.controls.maxDistance = radius * 20;
    this.resizeCanvas();
    this.setUpAxis(upAxisIndex);
  }

  runCommand({ type }: SplatCommand): void {
    switch (type) {
      case 'zoomIn':
        return this.scaleDistance(1 / ZOOM_FACTOR);
      case 'zoomOut':
        return this.scaleDistance(ZOOM_FACTOR);
      case 'resetView':
        return this.resetView();
      case 'cycleUpAxis':
        return this.setUpAxis((this.upAxisIndex + 1) % UP_AXES.length);
    }
  }

  private setUpAxis(index: number): void {
    this.upAxisIndex = index;
    this.pivot.rotation.x = UP_AXES[index].rotationX;
    this.resetView();
  }

  private resetView(): void {
    const { camera, controls } = this;
    controls.target.set(0, 0, 0);
    camera.position.copy(HOME_DIRECTION).multiplyScalar(this.radius / Math.sin(Math.atan(HALF_VIEW_TANGENT)));
    controls.update();
    this.requestFrame();
  }

  private scaleDistance(factor: number): void {
    this.camera.position.lerp(this.controls.target, 1 - factor);
    this.controls.update();
  }

  private resizeCanvas(): void {
    const { clientWidth, clientHeight } = document.body;
    if (clientWidth === 0 || clientHeight === 0) return;
    this.renderer.setSize(clientWidth, clientHeight, false);
    this.camera.aspect = clientWidth / clientHeight;
    const verticalTangent = HALF_VIEW_TANGENT / Math.min(MAX_FITTED_ASPECT, this.camera.aspect);
    this.camera.fov = MathUtils.radToDeg(2 * Math.atan(verticalTangent));
    this.camera.updateProjectionMatrix();
    this.requestFrame();
  }

  private requestFrame(): void {
    this.frameId ??= requestAnimationFrame(() => {
      this.frameId = undefined;
      this.renderer.render(this.scene, this.camera);
    });
  }
}
