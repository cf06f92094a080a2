// The library's own mock leaves out the handle, which holds our sheet's title and Close button.
export default function BottomSheet({ handleComponent: Handle, children }) {
  return (
    <>
      <Handle />
      {children}
    </>
  );
}
