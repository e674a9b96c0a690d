import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faAppleWhole } from '@fortawesome/free-solid-svg-icons/faAppleWhole';
import { faBook } from '@fortawesome/free-solid-svg-icons/faBook';
import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { faCouch } from '@fortawesome/free-solid-svg-icons/faCouch';
import { faLaptop } from '@fortawesome/free-solid-svg-icons/faLaptop';
import { faPuzzlePiece } from '@fortawesome/free-solid-svg-icons/faPuzzlePiece';
import { faShirt } from '@fortawesome/free-solid-svg-icons/faShirt';
import type { Category } from '../rules';

export const CATEGORY_ICONS: Record<Category, IconDefinition> = {
  food: faAppleWhole,
  furniture: faCouch,
  electronics: faLaptop,
  clothing: faShirt,
  books: faBook,
  toys: faPuzzlePiece,
  other: faBoxOpen,
};
