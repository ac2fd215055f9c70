import { Modal } from "react-native";

/** Draws its child over the whole app. Android's back button and Escape call `onClose`. */
export default function TopLayer({ label, onClose, children }) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={label}
            onRequestClose={onClose}
        >
            {children}
        </Modal>
    );
}
