import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

interface ListToolbarProps extends PropsWithChildren {
  searchInput: ReactElement;
  filters: ReactElement;
}

/** The top of a searchable list. `children` are the buttons beside `searchInput`. */
export function ListToolbar({searchInput, filters, children}: ListToolbarProps): ReactElement {
  return (
    <View className="gap-1 pb-1">
      <View className="flex-row items-center gap-2 px-4">
        <View className="flex-1">{searchInput}</View>
        {children}
      </View>
      {filters}
    </View>
  );
}
