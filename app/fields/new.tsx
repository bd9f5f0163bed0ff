export { FieldEditor as default } from "@/views/field/editor/FieldEditor";
