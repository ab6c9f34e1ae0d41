const { useImperativeHandle, useState } = require('react');

/** Unlike the library's stand-in, shows its content only while presented. */
function BottomSheetModal({ ref, children, onDismiss }) {
  const [isOpen, setIsOpen] = useState(false);
  const dismiss = () => {
    setIsOpen(false);
    if (isOpen) onDismiss?.();
  };
  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(true),
    dismiss,
    close: dismiss,
  }));
  return isOpen ? children : null;
}

module.exports = {
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
};
