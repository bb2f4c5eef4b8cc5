import { action, makeObservable, observable, reaction } from 'mobx'

import { CalendarRepository } from '../database/CalendarRepository'
import { getCalendarMonth } from '../domain/calendarDate'
import { DishListQuery } from './DishListQuery'
import { affectsAnyDish, LiveQuery } from './LiveQuery'

export const MAX_REPEAT_DISH_COUNT = 12
export const MAX_ANNIVERSARY_DISH_COUNT = 10

export class CalendarStore {
  /** `null` while the calendar follows today's month. */
  selectedMonth = null

  constructor({ database, dateStore }) {
    this.database = database
    this.dateStore = dateStore
    this.calendarRepository = new CalendarRepository({ database })
    makeObservable(this, { selectedMonth: observable, selectMonth: action.bound })

    /** Its value is a `CalendarMonth`. It holds the previous month until the selected one has loaded. */
    this.monthQuery = new LiveQuery(database, () => this.calendarRepository.getMonth(this.month), affectsAnyDish)
    /** Its value is `{ hasDishes, dishesToRepeat, anniversaryDishes }`. */
    this.overviewQuery = new LiveQuery(database, () => this.#loadOverview(), affectsAnyDish)
    reaction(() => this.month, this.monthQuery.reload)
    reaction(() => dateStore.today, this.overviewQuery.reload)
  }

  get currentMonth() {
    return getCalendarMonth(this.dateStore.today)
  }

  get month() {
    return this.selectedMonth ?? this.currentMonth
  }

  selectMonth(month) {
    this.selectedMonth = month === this.currentMonth ? null : month
  }

  createDayQuery(cookedOn) {
    return new DishListQuery(this.database, limit => this.calendarRepository.listDishesOfDay(cookedOn, limit))
  }

  createMonthlyCountsQuery(year) {
    return new LiveQuery(this.database, () => this.calendarRepository.countDishesByMonth(year), affectsAnyDish)
  }

  async #loadOverview() {
    const { today } = this.dateStore
    return {
      hasDishes: await this.calendarRepository.hasDishes(),
      dishesToRepeat: await this.calendarRepository.listDishesToRepeat(today, MAX_REPEAT_DISH_COUNT),
      anniversaryDishes: await this.calendarRepository.listAnniversaryDishes(today, MAX_ANNIVERSARY_DISH_COUNT),
    }
  }
}
