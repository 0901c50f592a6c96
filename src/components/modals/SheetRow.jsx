import { useState } from "react";

import ListRow from "@/components/common/ListRow";

import BottomSheet from "./BottomSheet";

/** A row that opens its `children` in a bottom sheet. */
export default function SheetRow({ children, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} title={rowProps.title} onClose={() => setIsOpen(false)}>
        {children}
      </BottomSheet>
    </>
  );
}
