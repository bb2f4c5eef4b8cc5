export class DishStore {}
