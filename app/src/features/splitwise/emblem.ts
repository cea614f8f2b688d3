import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { Emblem } from '../../ui/Tile';

export const IMPORT: Emblem = { icon: FileSpreadsheet, hue: 'green' };
