export const useReminderUpkeep = () => {};

export default useReminderUpkeep;
