import { useRef, type DOMAttributes, type MouseEvent } from 'react';

import type { Point } from './camera';

const TAP_TOLERANCE_PIXELS = 5;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;

interface GestureListeners {
  onMove: (from: Point, to: Point, zoomFactor: number) => void;
  onTap: (point: Point) => void;
}

function getEventPoint(event: MouseEvent): Point {
  const { x, y, width, height } = event.currentTarget.getBoundingClientRect();
  return {
    x: event.clientX - x - width / 2,
    y: event.clientY - y - height / 2,
  };
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the handlers for a drag, a pinch, the wheel, a double click and a tap. */
export function useMapGestures({
  onMove,
  onTap,
}: GestureListeners): DOMAttributes<HTMLElement> {
  const pointers = useRef(new Map<number, Point>()).current;
  const dragDistanceRef = useRef(0);

  function zoomAtPointer(event: MouseEvent, zoomFactor: number): void {
    const point = getEventPoint(event);
    onMove(point, point, zoomFactor);
  }

  return {
    onPointerDown(event) {
      pointers.set(event.pointerId, getEventPoint(event));
      dragDistanceRef.current = 0;
    },
    onPointerMove(event) {
      const from = pointers.get(event.pointerId);
      if (!from) {
        return;
      }
      const to = getEventPoint(event);
      const pivot = [...pointers.values()].find(point => point !== from);
      pointers.set(event.pointerId, to);
      dragDistanceRef.current += getDistance(from, to);
      if (pivot) {
        onMove(pivot, pivot, getDistance(pivot, to) / getDistance(pivot, from));
      } else {
        onMove(from, to, 1);
      }
    },
    onPointerUp: event => pointers.delete(event.pointerId),
    onPointerLeave: event => pointers.delete(event.pointerId),
    onClickCapture(event) {
      if (dragDistanceRef.current > TAP_TOLERANCE_PIXELS) {
        event.stopPropagation();
      }
      dragDistanceRef.current = 0;
    },
    onClick: event => onTap(getEventPoint(event)),
    onDoubleClick: event => zoomAtPointer(event, 2),
    onWheel: event =>
      zoomAtPointer(event, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)),
  };
}
