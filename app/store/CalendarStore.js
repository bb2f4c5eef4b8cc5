export class CalendarStore {}
