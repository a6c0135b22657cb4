import { computeBounds, computeBoundsCenter } from '@/domain/geometry/plane';
import type { CameraCommand } from '@/types/mapProtocol';
import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import type { PlaneCamera } from './PlaneCamera';
import type { ScreenPoint } from './Viewport';

/** Clear of the rails at the sides, the grid labels above and the scale bar below. */
const PADDING = { side: 88, top: 40, bottom: 56 };
const MIN_CLEAR_SIZE = 60;
const MIN_CONTENT_SIZE_METERS = 20;
const MIN_BOUNDS_SIZE_METERS = 4;
/** While following, the camera rests as long as the position is in this central part of the clear area. */
const FOLLOW_DEAD_ZONE_RATIO = 0.6;

interface CameraContext {
  getContentBounds(): PlaneBounds | undefined;
  onFollowEnd(): void;
}

/** Decides where the camera goes: commands, follow mode and the initial fit. */
export class CameraController {
  /** Applied again when the size, the insets or the content change, until the user touches the map. */
  private activeCommand?: CameraCommand = { type: 'fitContent' };
  private bottomInset = 0;
  private ownPosition?: PlanePosition;
  private isFollowing = false;

  constructor(
    private readonly camera: PlaneCamera,
    private readonly context: CameraContext,
  ) {
    camera.setView({ center: { x: 0, y: 0 }, pixelsPerMeter: 8 }, false);
  }

  runCommand(command: CameraCommand): void {
    const viewport = this.camera.getViewport();
    if (command.type === 'zoomBy') {
      this.releaseCommand();
      const followedPosition = this.isFollowing ? this.ownPosition : undefined;
      return this.camera.zoomAround(
        followedPosition ?? viewport.toPlane(this.getClearArea()),
        command.zoomDelta,
      );
    }
    // A hidden map has not yet applied its command, which a mere reveal must not replace.
    if (command.type === 'reveal' && viewport.width === 0 && this.activeCommand) return;
    if (command.type !== 'reveal') this.stopFollowing();
    this.activeCommand = command;
    this.updateCamera();
  }

  releaseCommand(): void {
    this.activeCommand = undefined;
  }

  setBottomInset(bottomInset: number): void {
    this.bottomInset = bottomInset;
    this.updateCamera();
  }

  setOwnPosition(position: PlanePosition | undefined): void {
    const isFirstPosition = !this.ownPosition;
    this.ownPosition = position;
    if (isFirstPosition) this.handleContentChange();
    this.followPosition(FOLLOW_DEAD_ZONE_RATIO);
  }

  setFollowing(isFollowing: boolean): void {
    this.isFollowing = isFollowing;
    if (isFollowing) this.releaseCommand();
    this.followPosition(0);
  }

  stopFollowing(): void {
    if (this.isFollowing) this.context.onFollowEnd();
    this.isFollowing = false;
  }

  handleContentChange(): void {
    if (this.activeCommand?.type === 'fitContent') this.updateCamera();
  }

  updateCamera(): void {
    const command = this.activeCommand;
    if (this.camera.getViewport().width === 0) return;
    switch (command?.type) {
      case 'fitContent': {
        const bounds =
          this.context.getContentBounds() ?? (this.ownPosition && computeBounds([this.ownPosition]));
        return bounds && this.fitBounds(bounds, MIN_CONTENT_SIZE_METERS);
      }
      case 'fitBounds':
        return this.fitBounds(command.bounds, MIN_BOUNDS_SIZE_METERS);
      case 'centerOn':
        return this.centerOn(command.center, command.pixelsPerMeter);
      case 'reveal':
        if (this.getOffsetRatio(command.position) <= 1.01) return;
        this.stopFollowing();
        return this.centerOn(command.position);
    }
  }

  private followPosition(deadZoneRatio: number): void {
    if (!this.isFollowing || !this.ownPosition || this.camera.isMoving()) return;
    if (this.camera.getViewport().width === 0) return;
    const offsetRatio = this.getOffsetRatio(this.ownPosition);
    if (offsetRatio > deadZoneRatio) this.centerOn(this.ownPosition, undefined, offsetRatio < 2);
  }

  /** The centre and size of the part of the map that no control covers. */
  private getClearArea(): ScreenPoint & { width: number; height: number } {
    const viewport = this.camera.getViewport();
    const width = Math.max(MIN_CLEAR_SIZE, viewport.width - 2 * PADDING.side);
    const visibleHeight = viewport.height - this.bottomInset;
    const height = Math.max(MIN_CLEAR_SIZE, visibleHeight - PADDING.top - PADDING.bottom);
    return {
      left: viewport.width / 2,
      top: Math.min(PADDING.top + height / 2, visibleHeight / 2),
      width,
      height,
    };
  }

  /** 0 at the centre of the clear area and 1 on its edge. */
  private getOffsetRatio(position: PlanePosition): number {
    const area = this.getClearArea();
    const { left, top } = this.camera.getViewport().toScreen(position);
    return 2 * Math.max(Math.abs(left - area.left) / area.width, Math.abs(top - area.top) / area.height);
  }

  private fitBounds(bounds: PlaneBounds, minSizeMeters: number): void {
    const { width, height } = this.getClearArea();
    const pixelsPerMeter = Math.min(
      width / Math.max(bounds.max_y - bounds.min_y, minSizeMeters),
      height / Math.max(bounds.max_x - bounds.min_x, minSizeMeters),
    );
    this.centerOn(computeBoundsCenter(bounds), pixelsPerMeter);
  }

  private centerOn({ x, y }: PlanePosition, requestedScale?: number, isAnimated: boolean = false): void {
    const viewport = this.camera.getViewport();
    const pixelsPerMeter = this.camera.clampScale(requestedScale ?? viewport.pixelsPerMeter);
    const offsetMeters = (viewport.height / 2 - this.getClearArea().top) / pixelsPerMeter;
    this.camera.setView({ center: { x: x - offsetMeters, y }, pixelsPerMeter }, isAnimated);
  }
}
