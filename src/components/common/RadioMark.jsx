import Icon from "./Icon";

export default function RadioMark({ isChecked }) {
  return isChecked ? (
    <Icon name="checkmark-circle" size={26} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="outline" />
  );
}
