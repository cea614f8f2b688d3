import { type ReactNode, useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { SearchBar } from './SearchBar';

export function SearchScreen(): ReactNode {
  const go = useGo();
  const [text, setText] = useState('');
  return <SearchBar label="Search" value={text} onChange={setText} onBack={go.back} />;
}
