import Button from '../Button';

export default function SubmitButton({ form, children = 'Save' }) {
  return (
    <Button isLoading={form.isSubmitting} onPress={form.submitForm}>
      {children}
    </Button>
  );
}
