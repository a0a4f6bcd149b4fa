export interface SettingProps {
  title: string;
}
