import { Body, Controller, Delete, Get, Patch, Query } from '@nestjs/common';
import type { Page, User } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { SearchPageQueryDto } from '../http/page-query.dto';
import {
  CurrentChange,
  CurrentGrant,
  IdParam,
  Returns,
  ReturnsNoContent,
} from '../http/route.decorators';
import { HandOverQueryDto } from '../member/dto/member.dto';
import { UpdateUserDto, UserDto, UserPageDto } from './dto/organization.dto';
import { UserService } from './user.service';

@Controller('users')
@Access('admin')
export class UserController {
  constructor(private readonly userService: UserService) {}

  @Get()
  @Returns(UserPageDto)
  listUsers(@CurrentGrant() grant: Grant, @Query() query: SearchPageQueryDto): Promise<Page<User>> {
    return this.userService.listUsers(grant, query);
  }

  @Patch(':id')
  @Returns(UserDto)
  updateUser(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateUserDto,
  ): Promise<User> {
    return this.userService.updateUser(change, id, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  removeUser(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Query() query: HandOverQueryDto,
  ): Promise<void> {
    return this.userService.removeUser(change, id, query);
  }
}
