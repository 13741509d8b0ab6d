import type { EntryKind } from '@plotside/core';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Ruler from 'lucide-react-native/icons/ruler';

export const ENTRY_KIND_ICONS: Record<EntryKind, LucideIcon> = {
  note: NotebookPen,
  measurement: Ruler,
  photo: Camera,
  sample: FlaskConical,
};
