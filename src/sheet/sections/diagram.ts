import { carParts, carSize, rotationArrow, tireAt, type CarPart } from '../../domain/carDrawing';
import { isLeft, positions, type Position } from '../../domain/corners';
import { cornerAt, type Corner } from '../../domain/records/corner';
import type { ThresholdRule } from '../../domain/records/thresholdRule';
import { stack, type Block } from '../blocks';
import { text, type Pen } from '../pen';
import { ink, type } from '../style';
import { cornerCard, type Card } from './cornerCard';

const scale = 0.5;
const car = { width: carSize.width * scale, height: carSize.height * scale };
const frontLabelHeight = type.heading.leading;
const between = 8;

const fills: Record<CarPart, string | null> = {
  body: ink.wash,
  glass: ink.rule,
  roof: ink.white,
  headlamp: ink.accent,
  tailLamp: ink.rule,
  arrow: ink.black,
  crease: null,
};

export const cardWidth = ({ width }: Pen): number => (width - car.width - 2 * between) / 2;

function drawCar({ doc }: Pen, corners: Corner[], x: number, y: number): void {
  doc.save().translate(x, y).scale(scale).lineJoin('round').lineCap('round');
  for (const { part, path } of carParts) {
    const [fill, outline] = [fills[part], part === 'body' ? ink.black : ink.grey];
    doc.lineWidth(part === 'body' ? 2 : 1).path(path);
    if (fill) doc.fillAndStroke(fill, outline);
    else doc.stroke(ink.rule);
  }
  for (const position of positions) {
    const tire = tireAt(position);
    const [rubber, groove, edge] = cornerAt(corners, position)
      ? [ink.black, ink.white, ink.black]
      : [ink.white, ink.rule, ink.grey];
    const [middle, reach] = [tire.y + tire.height / 2, between / scale];
    doc
      .lineWidth(1.2)
      .moveTo(tire.x, middle)
      .lineTo(isLeft(position) ? -reach : carSize.width + reach, middle)
      .stroke(edge);
    doc
      .roundedRect(tire.x, tire.y, tire.width, tire.height, tire.radius)
      .fillAndStroke(rubber, edge);
    doc.lineWidth(1.8).path(tire.grooves).stroke(groove);
  }
  for (const { rotatedFrom, position } of corners) {
    if (!rotatedFrom) continue;
    const arrow = rotationArrow(rotatedFrom, position);
    doc.lineWidth(7).path(arrow).stroke(ink.white).lineWidth(3).path(arrow).stroke(ink.black);
  }
  doc.restore();
}

/** The car, with each corner's work beside its wheel. */
export function diagram(pen: Pen, corners: Corner[], threshold: ThresholdRule): Block {
  const width = cardWidth(pen);
  const axle = (...pair: Position[]): { cards: Card[]; height: number } => {
    const cards = pair.map((position) =>
      cornerCard(pen, position, cornerAt(corners, position), threshold, width),
    );
    const least = (car.height + frontLabelHeight - between) / 2;
    return { cards, height: Math.max(least, ...cards.map((card) => card.height)) };
  };
  const [front, rear] = [axle('FL', 'FR'), axle('RL', 'RR')];
  const frontLabel = stack(
    text(pen, pen.t('corner.front').toUpperCase(), { ...type.heading, align: 'center' }),
  );

  return {
    height: front.height + between + rear.height,
    draw(x, y) {
      const top = y + front.height + (between - car.height - frontLabelHeight) / 2;
      frontLabel.draw(x, top);
      drawCar(pen, corners, x + width + between, top + frontLabelHeight);
      const across = pen.width - width;
      front.cards.forEach((card, side) => card.draw(x + side * across, y, front.height));
      rear.cards.forEach((card, side) =>
        card.draw(x + side * across, y + front.height + between, rear.height),
      );
    },
  };
}
