import { Modal } from "react-native";

/** Renders `children` above the app. Android's back button and Escape call `onClose`. */
export default function TopLayer({ label, inert, onClose, children }) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={label}
            inert={inert}
            onRequestClose={onClose}
        >
            {children}
        </Modal>
    );
}
